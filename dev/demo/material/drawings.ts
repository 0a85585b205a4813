import {
  createBand,
  createCircle,
  createCone,
  createWave,
  type Drawing,
  intersectShapes,
  type Shape,
} from '../drawing';

function createTowerPart(top: number, bottom: number): Shape {
  return intersectShapes(createBand(top, bottom), createCone(160, -40, 0.09));
}

export const LIGHTHOUSE: Drawing = {
  width: 240,
  height: 348,
  layers: [
    ['1f3556', createBand(0)],
    ['3d4f78', createBand(150)],
    ['a8687a', createBand(195)],
    ['f0a070', createBand(230)],
    ['ffe2a0', createCircle(62, 268, 32)],
    ['f7dc94', (x, y) => Math.abs(y - 98) < (160 - x) * 0.2],
    ['fff6d6', createTowerPart(88, 108)],
    ['f6f1e7', createTowerPart(108, 280)],
    ['cf4b3c', createTowerPart(108, 132)],
    ['cf4b3c', createTowerPart(162, 190)],
    ['cf4b3c', createTowerPart(220, 248)],
    ['cf4b3c', intersectShapes(createBand(0, 88), createCone(160, 66, 0.85))],
    ['2c6580', createWave(270, 2, 40)],
    ['182636', createCircle(168, 330, 72)],
    ['1f5069', createWave(300, 4, 60)],
    ['163c52', createWave(324, 5, 80)],
  ],
};

function createMountain(x: number, y: number): Drawing['layers'] {
  const outline = createCone(x, y, 1.15);
  const shadow = intersectShapes(
    outline,
    (pointX, pointY) => pointX > x + (pointY - y) * 0.2,
  );
  const belowSnow = createWave(y + 52, 6, 34);
  return [
    ['fffaf2', outline],
    ['d9e0ee', shadow],
    ['7389b0', intersectShapes(outline, belowSnow)],
    ['586d96', intersectShapes(shadow, belowSnow)],
  ];
}

function createTree(x: number, y: number): Drawing['layers'] {
  return [['1d4a44', createCone(x, y, 0.26)]];
}

export const MOUNTAINS: Drawing = {
  width: 800,
  height: 360,
  layers: [
    ['fbd9b5', createBand(0)],
    ['fce3c2', createCircle(540, 120, 170)],
    ['fdecd0', createCircle(540, 120, 100)],
    ['f7a65a', createCircle(540, 120, 44)],
    ...createMountain(130, 120),
    ...createMountain(680, 110),
    ...createMountain(350, 50),
    ['5c9a82', createWave(272, 16, 430)],
    ['3a7764', createWave(316, 14, 560)],
    ...createTree(90, 262),
    ...createTree(128, 286),
    ...createTree(560, 280),
    ...createTree(600, 250),
    ...createTree(642, 290),
  ],
};
