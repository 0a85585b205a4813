import {type PreparedModel, prepareSpeechModel} from '../speech/prepareModel';

export type GetPhoneModel = () => Promise<PreparedModel>;

/** Prepares the model that phones download at the first call, and again only after a failure. */
export function createPhoneModelGetter(): GetPhoneModel {
  let preparation: Promise<PreparedModel> | undefined;
  return function getPhoneModel() {
    preparation ??= prepareSpeechModel().catch(error => {
      preparation = undefined;
      throw error;
    });
    return preparation;
  };
}
