export * from './batches';
export * from './editing';
export * from './lemmaKey';
export * from './limits';
export * from './lookup';
export * from './records';
export * from './sync';
export * from './tables';
