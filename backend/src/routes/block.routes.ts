import * as block from '../controllers/block.controller';
import { investorsAndFounders } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const blockEndpoints: Endpoint[] = [
  endpoint('createBlock', investorsAndFounders, block.create),
  endpoint('listBlocks', investorsAndFounders, block.list),
  endpoint('removeBlock', investorsAndFounders, block.remove),
];
