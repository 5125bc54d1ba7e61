export { NotFoundScreen as default } from '../root/fallback-screens';
