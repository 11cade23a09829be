import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { ReportTemplate, SectionKey } from '@/core/records';
import { getEnabledSectionKeys } from '@/lib/templates/built-in-templates';
import { palettes } from '@/theme';

const PAGE = { width: 60, height: 82, margin: 8 };
const ROW_HEIGHT = 14;
const MAX_ROW_COUNT = 5;

// Paper is white in both schemes.
const { card, border, text, chartTrace, neutralSolid } = palettes.light;

const TEXT_LINES = <Path d="M0 2H44M0 6H44M0 10H28" stroke={border} strokeWidth={2} />;

/** Each drawing is 44 wide and 11 high. Other sections are drawn as TEXT_LINES. */
const SECTION_DRAWINGS: Partial<Record<SectionKey, ReactNode>> = {
  cover: <Path d="M0 1H30V5H0ZM0 7.5H18V9H0Z" fill={text} />,
  summary: <Path d="M0 1H13V10H0ZM15.5 1H28.5V10H15.5ZM31 1H44V10H31Z" fill={border} />,
  chart: (
    <Path
      d="M0 9L5 7L9 9L14 8L19 1L24 8L29 9L34 5L38 9L44 8"
      fill="none"
      stroke={chartTrace}
      strokeWidth={1.3}
      strokeLinejoin="round"
    />
  ),
  bands: (
    <Path
      d="M2 11V6M7 11V4M12 11V0M17 11V4M22 11V5M27 11V5M32 11V7M37 11V8M42 11V9"
      stroke={chartTrace}
      strokeWidth={3.5}
    />
  ),
  photos: <Path d="M0 0H21V11H0ZM23 0H44V11H23Z" fill={neutralSolid} />,
};

/** A decorative page that sketches the template's first sections in their order. */
export function TemplateThumbnail({ template }: { template: ReportTemplate }) {
  const { width, height, margin } = PAGE;
  const keys = getEnabledSectionKeys(template).slice(0, MAX_ROW_COUNT);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={height - 1}
          rx={5}
          fill={card}
          stroke={border}
        />
        {keys.map((key, index) => (
          <G key={key} transform={`translate(${margin} ${margin + index * ROW_HEIGHT})`}>
            {SECTION_DRAWINGS[key] ?? TEXT_LINES}
          </G>
        ))}
      </Svg>
    </View>
  );
}
