export { LiveLayer } from '../../navigation/LiveLayer';
