export {AboutRow} from './components/AboutRow';
export {AboutScreen} from './screens/AboutScreen';
export {LegalDocumentScreen} from './screens/LegalDocumentScreen';
export {LicenseScreen} from './screens/LicenseScreen';
export {LicensesScreen} from './screens/LicensesScreen';
