import {serveParsers} from './serveParsers';

serveParsers(
  {
    async throwTypeError() {
      throw new TypeError('Not a product error');
    },
    async loopForever() {
      for (;;) {}
    },
    async exhaustHeap() {
      const arrays: number[][] = [];
      for (;;) {
        arrays.push(Array(1_000_000).fill(0));
      }
    },
  },
  [],
);
