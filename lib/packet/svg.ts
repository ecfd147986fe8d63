import type { Drawing, Paint, Shape, TextShape } from '@/lib/drawing/shapes';
import { html, type Html } from '@/lib/text/html';

function renderAttributes(attributes: Record<string, string | number | undefined>): Html[] {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => html` ${name}="${value}"`);
}

function renderPaint(paint: Paint): Html[] {
  return renderAttributes({
    fill: paint.fill ?? 'none',
    stroke: paint.stroke,
    'stroke-width': paint.strokeWidth,
    'stroke-dasharray': paint.strokeDasharray?.join(' '),
    'stroke-linecap': paint.strokeLinecap,
    'stroke-linejoin': paint.strokeLinejoin,
    opacity: paint.opacity,
  });
}

function renderText(shape: TextShape): Html {
  const { x, y, fill, rotationDeg } = shape;
  const attributes = renderAttributes({
    x,
    y,
    fill,
    'font-size': shape.fontSize,
    'font-weight': shape.isBold ? 700 : 400,
    'text-anchor': shape.textAnchor,
    'letter-spacing': shape.letterSpacing,
    transform: rotationDeg ? `rotate(${rotationDeg} ${x} ${y})` : undefined,
  });
  return html`<text ${attributes}>${shape.text}</text>`;
}

function renderShape(shape: Shape): Html {
  switch (shape.kind) {
    case 'text':
      return renderText(shape);
    case 'path':
      return html`<path d="${shape.d}" ${renderPaint(shape)} />`;
    case 'circle':
      return html`<circle
        cx="${shape.cx}"
        cy="${shape.cy}"
        r="${shape.r}"
        ${renderPaint(shape)}
      />`;
    case 'rect': {
      const { x, y, width, height, rx } = shape;
      return html`<rect ${renderAttributes({ x, y, width, height, rx })} ${renderPaint(shape)} />`;
    }
  }
}

/** An inline SVG that takes the width of its container. */
export function renderSvg({ width, height, shapes }: Drawing): Html {
  return html`<svg viewBox="0 0 ${width} ${height}">${shapes.map(renderShape)}</svg>`;
}
