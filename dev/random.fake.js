import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  const getInteger = (min, max) => uniformInt(generator, min, max);
  const createHexGroup = () => getInteger(0, 0xffff).toString(16).padStart(4, '0');
  return {
    getInteger,
    createId: () => '##-#-#-#-###'.replace(/#/g, createHexGroup),
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    getBoolean: (truePercent) => getInteger(1, 100) <= truePercent,
  };
}
