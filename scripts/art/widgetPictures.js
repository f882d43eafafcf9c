const sharp = require('sharp');
const { STAGE_COUNT } = require('../../src/rules/growth');
const {
  WIDGET_BOX,
  widgetFigure,
  widgetGarden,
  widgetGradient,
  widgetShapes,
} = require('../../src/scenery/widgetScene');
const { range } = require('../../src/utils/numbers');
const { renderShapes } = require('./renderShapes');

const WIDTH = 512;

const widgetScenes = range(STAGE_COUNT).flatMap(stage =>
  [false, true].map(isDone => ({ stage, isDone })),
);

// There are many of these, and a palette halves their size.
const render = (shapes, gradient) =>
  sharp(renderShapes(shapes, WIDGET_BOX, WIDTH, gradient))
    .png({ palette: true, compressionLevel: 9 })
    .toBuffer();

/** Each promises a PNG of { stage, isDone, scheme }. */
const widgetPictures = {
  whole: scene => render(widgetShapes(scene), widgetGradient(scene)),
  garden: scene => render(widgetGarden(scene), widgetGradient(scene)),
  figure: scene => render(widgetFigure(scene)),
};

module.exports = { widgetPictures, widgetScenes };
