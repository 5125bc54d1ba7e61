export { ProofScreen as default } from '../../../features/proof-capture/proof-screen';
