export { DriverDocumentsScreen as default } from '../../../../features/driver-documents/driver-documents-screen';
