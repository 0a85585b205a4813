import {useEffect, useState} from 'react';

export interface ConversionOffer {
  fileName: string;
  /** False if the phone also plays the file as it is. */
  isRequired: boolean;
  resolve(isAccepted: boolean): void;
}

/** Lets an import wait for the learner's answer. Leaving the screen declines. */
export function useConversionOffer() {
  const [offer, setOffer] = useState<ConversionOffer | null>(null);
  useEffect(() => () => offer?.resolve(false), [offer]);

  function offerConversion(
    details: Omit<ConversionOffer, 'resolve'>,
  ): Promise<boolean> {
    return new Promise<boolean>(resolve =>
      setOffer({...details, resolve}),
    ).finally(() => setOffer(null));
  }

  return {offer, offerConversion};
}
