// The look that the drawn map and the phone's street map have in common.

export const HEAT_OPACITY = 0.72;

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

// Google Maps in the theme's colours. Apple Maps takes only light or dark.
export const googleMapStyle = (colors) => [
  paint('all', 'geometry', colors.mapLand),
  paint('all', 'labels.text.fill', colors.onSurfaceVariant),
  paint('all', 'labels.text.stroke', colors.mapLand),
  paint('road', 'geometry.fill', colors.mapRoad),
  paint('road', 'geometry.stroke', colors.outlineVariant),
  paint('transit.line', 'geometry', colors.mapRail),
  paint('water', 'geometry', colors.mapWater),
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];
