import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../src/constants/fonts';
import { useTheme } from '../../src/hooks/useTheme';
import type { MapCamera, Size } from '../../src/utils/geometry';
import { BORDER, COASTLINE, createPath, createStreetPath, layoutLabels, ROADS } from './basemapShapes';

const PALETTES = {
  dark: { land: '#151C48', sea: '#060A22', street: '#1B2354', road: '#28316B', border: '#4A5596' },
  light: { land: '#EDF3EC', sea: '#BDE2EE', street: '#F8FBF7', road: '#FFFFFF', border: '#A9BDB8' },
};
const MIN_ROAD_ZOOM = 6.5;
const MIN_STREET_ZOOM = 11.5;

/** The coast, border and names are real; roads and streets are schematic. */
export const FakeBasemap = memo(function FakeBasemap({
  camera,
  size,
}: {
  camera: MapCamera;
  size: Size;
}): ReactElement {
  const { mode, colors } = useTheme();
  const { language } = useTranslation().i18n;
  const palette = PALETTES[mode];
  const roadWidth = Math.max(1, (camera.zoom - 7) * 0.7);

  return (
    <Svg {...size} style={{ pointerEvents: 'none' }}>
      <Rect {...size} fill={palette.land} />
      {camera.zoom >= MIN_STREET_ZOOM && (
        <Path d={createStreetPath(camera, size)} stroke={palette.street} strokeWidth={1.5} />
      )}
      {camera.zoom >= MIN_ROAD_ZOOM && (
        <Path
          d={createPath(ROADS, camera, size)}
          stroke={palette.road}
          strokeWidth={roadWidth}
          strokeLinecap="round"
        />
      )}
      <Path d={createPath(BORDER, camera, size)} stroke={palette.border} fill="none" />
      <Path d={createPath(COASTLINE, camera, size)} fill={palette.sea} fillRule="evenodd" />
      {layoutLabels(camera, size, language).map(({ key, text, isCity, x, y }) => (
        <Text
          key={key}
          x={x}
          y={y + 4}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={isCity ? 11 : 10}
          letterSpacing={1.4}
          fill={isCity ? colors.textSecondary : colors.textMuted}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
