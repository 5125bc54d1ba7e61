export { CreateOrganisationScreen as default } from '../../features/auth/create-organisation-screen';
