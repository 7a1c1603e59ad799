import { collectGradients, type Gradient, type Layer, type Paint, type Shape } from './drawing';

type Attributes = Record<string, string | number | undefined>;

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Omits attributes whose value is `undefined`. `children` must already be escaped. */
export function renderElement(
  name: string,
  attributes: Attributes,
  children: string[] = []
): string {
  const attributeList = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeMarkup(String(value))}"`);
  return `<${name}${attributeList.join('')}>${children.join('')}</${name}>`;
}

function renderGradient({ stops, ...axis }: Gradient, index: number): string {
  const attributes = { id: `gradient${index}`, gradientUnits: 'userSpaceOnUse', ...axis };
  const stopElements = stops.map(({ offset, color, opacity }) =>
    renderElement('stop', { offset, 'stop-color': color, 'stop-opacity': opacity })
  );
  return renderElement('linearGradient', attributes, stopElements);
}

function renderShape(shape: Shape, gradients: Gradient[]): string {
  const { fill, stroke, strokeWidth, ...attributes } = shape;
  const resolvePaint = (paint: Paint = 'none'): string =>
    typeof paint === 'string' ? paint : `url(#gradient${gradients.indexOf(paint)})`;
  return renderElement('path', {
    ...attributes,
    fill: resolvePaint(fill),
    stroke: resolvePaint(stroke),
    'stroke-width': strokeWidth,
  });
}

function renderLayer({ shapes, clipPath }: Layer, index: number, gradients: Gradient[]): string {
  const paths = shapes.map((shape) => renderShape(shape, gradients));
  const attributes = { 'clip-path': clipPath && `url(#clip${index})`, 'stroke-linejoin': 'round' };
  const clipDefinition = clipPath
    ? renderElement('clipPath', { id: `clip${index}` }, [renderElement('path', { d: clipPath })])
    : '';
  return clipDefinition + renderElement('g', attributes, paths);
}

/** Returns the SVG elements that match what `DrawingSvg` shows on screen. */
export function renderLayers(layers: readonly Layer[]): string[] {
  const gradients = collectGradients(layers);
  return [
    ...gradients.map(renderGradient),
    ...layers.map((layer, index) => renderLayer(layer, index, gradients)),
  ];
}
