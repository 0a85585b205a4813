export {selectDefinition, selectMeaning} from '@core/corpus';
