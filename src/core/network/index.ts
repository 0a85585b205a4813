export {computeLayout, type Layout, type NodeFrame, type Size} from './layout';
export {
  findInitialLemma,
  getNetwork,
  LEARNING_STATES,
  type LearningState,
  type Neighbor,
  type Network,
  type NetworkNode,
} from './network';
export {NODE_METRICS} from './nodeSize';
export {refreshLinks} from './refreshLinks';
