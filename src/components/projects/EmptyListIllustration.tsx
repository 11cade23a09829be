import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useColors } from '@/providers/ThemeProvider';

const WIDTH = 208;
const CARD_HEIGHT = 40;
const CARD_PITCH = 47;
const CARD_OPACITIES = [1, 0.65, 0.35];
const BAR_HEIGHTS = [8, 14, 22, 12, 18, 8];

/** Three fading list cards, the first with a live waveform. */
export function EmptyListIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={CARD_PITCH * CARD_OPACITIES.length}>
        {CARD_OPACITIES.map((opacity, cardIndex) => {
          const left = 1 + cardIndex * 10;
          const top = 1 + cardIndex * CARD_PITCH;
          const barsLeft = WIDTH - left - 62;
          return (
            <G key={cardIndex} opacity={opacity} fill={colors.border}>
              <Rect
                x={left}
                y={top}
                width={WIDTH - 2 * left}
                height={CARD_HEIGHT}
                rx={10}
                fill={colors.card}
                stroke={colors.border}
              />
              <Rect x={left + 14} y={top + 11} width={64} height={7} rx={3.5} />
              <Rect x={left + 14} y={top + 24} width={40} height={5} rx={2.5} />
              {BAR_HEIGHTS.map((barHeight, barIndex) => (
                <Rect
                  key={barIndex}
                  x={barsLeft + barIndex * 8}
                  y={top + (CARD_HEIGHT - barHeight) / 2}
                  width={4}
                  height={barHeight}
                  rx={2}
                  fill={cardIndex === 0 ? colors.accentSolid : colors.border}
                />
              ))}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
