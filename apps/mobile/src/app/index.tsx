export { HomeRedirect as default } from '../root/home-route';
