export { ReviewScreen as default } from '../../../features/proof-review/review-screen';
