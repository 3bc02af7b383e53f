import type mn from './mn';

export default {} satisfies typeof mn;
