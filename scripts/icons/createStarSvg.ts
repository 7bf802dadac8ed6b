export const CANVAS_SIZE = 1024;

export interface StarImage {
  /** Diameter of the centred circle that bounds the star and its shadow, over `CANVAS_SIZE`. */
  diameterFraction: number;
  fillColor: string;
  outlineColor: string;
  shadowColor: string;
  backgroundColor: string;
}

// Lengths are relative to the distance from the star's centre to a tip.
const INNER_RADIUS = 0.55;
const OUTLINE_WIDTH = 0.08;
const SHADOW_OFFSET = 0.07;
const BOUNDING_RADIUS = 1 + OUTLINE_WIDTH / 2 + Math.hypot(SHADOW_OFFSET, SHADOW_OFFSET);

const VERTEX_COUNT = 10;
const ROTATION_DEGREES = -8;

/** Returns the star's vertices as SVG `x,y` pairs, clockwise from the top tip. */
function calculateVertices(): string[] {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? 1 : INNER_RADIUS;
    const angle = 2 * Math.PI * (index / VERTEX_COUNT + ROTATION_DEGREES / 360);
    return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`;
  });
}

/** Returns a square SVG of the outlined star over its hard offset shadow. */
export function createStarSvg(image: StarImage): string {
  const center = CANVAS_SIZE / 2;
  const scale = (center * image.diameterFraction) / BOUNDING_RADIUS;
  const vertices = calculateVertices();
  const points = vertices.join(' ');
  const shadowVector = `${SHADOW_OFFSET},${SHADOW_OFFSET}`;
  // A line from each vertex to its shadow fills the notch between the two tips.
  const connectorPath = vertices.map((vertex) => `M ${vertex} l ${shadowVector}`).join(' ');

  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      <rect width="100%" height="100%" fill="${image.backgroundColor}" />
      <g transform="translate(${center} ${center}) scale(${scale})"
         stroke-width="${OUTLINE_WIDTH}" stroke-linejoin="round">
        <g fill="${image.shadowColor}" stroke="${image.shadowColor}">
          <polygon points="${points}" transform="translate(${shadowVector})" />
          <path d="${connectorPath}" />
        </g>
        <polygon points="${points}" fill="${image.fillColor}" stroke="${image.outlineColor}" />
      </g>
    </svg>`;
}
