const { Resvg } = require('@resvg/resvg-js');

const attributes = values =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ');

const toMarkup = ({ matrix, children, strokeWidth, ...rest }) =>
  children
    ? `<g ${attributes({ ...rest, transform: `matrix(${matrix})` })}>` +
      `${children.map(toMarkup).join('')}</g>`
    : `<path ${attributes({ ...rest, 'stroke-width': strokeWidth })}/>`;

const stopMarkup = (color, index, { length }) =>
  `<stop offset="${index / (length - 1)}" stop-color="${color}"/>`;

const gradientMarkup = ([x, y, width, height], colors) =>
  `<linearGradient id="sky" x2="0" y2="1">${colors
    .map(stopMarkup)
    .join('')}</linearGradient>` +
  `<rect ${attributes({ x, y, width, height })} fill="url(#sky)"/>`;

/** Renders the part of `shapes` inside `box` as a PNG `width` pixels wide. */
const renderShapes = (shapes, box, width, gradient) =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}" ` +
      'stroke-linecap="round" stroke-linejoin="round">' +
      (gradient ? gradientMarkup(box, gradient) : '') +
      `${shapes.map(toMarkup).join('')}</svg>`,
    {
      fitTo: { mode: 'width', value: width },
      font: { loadSystemFonts: false },
    },
  )
    .render()
    .asPng();

module.exports = { renderShapes };
