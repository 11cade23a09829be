import { type ForwardedRef, type ReactNode, useEffect, useId } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import type { StoreApi } from 'zustand';

import type { PreviewSettings } from './preview-settings';

const FIT_DELAY_MS = 50;

type Render<Props> = (props: Props, ref: ForwardedRef<HTMLElement>) => ReactNode;

/** Passes the props of a react-native-web forwardRef component through useMappedProps. */
function interceptProps<Props>(component: unknown, useMappedProps: (props: Props) => Props): void {
  const forwardRefComponent = component as { render: Render<Props> };
  const { render } = forwardRefComponent;
  forwardRefComponent.render = function InterceptedComponent(props, ref) {
    return render(useMappedProps(props), ref);
  };
}

function useScaledText(props: TextProps): TextProps {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  if (scale === 1 || props.allowFontScaling === false) return props;
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Shrinks a single line of text to its box, as adjustsFontSizeToFit does on a phone. */
function fitText(element: HTMLElement): void {
  let zoom = 1;
  element.style.zoom = '';
  while (element.scrollWidth > element.clientWidth && zoom > 0.5) {
    zoom -= 0.04;
    element.style.zoom = String(zoom);
  }
}

function usePhoneText(props: TextProps): TextProps {
  const id = useId();
  useEffect(() => {
    const element = props.adjustsFontSizeToFit && document.getElementById(id);
    // After a resize the parents can render later than the text.
    if (element) setTimeout(() => fitText(element), FIT_DELAY_MS);
  });
  return useScaledText(props.adjustsFontSizeToFit ? { ...props, id } : props);
}

/** Copies hitSlop to data-hit-slop, where the screenshots' check of target sizes reads it. */
function exposeHitSlop(props: ViewProps): ViewProps & { dataSet?: object } {
  return props.hitSlop ? { ...props, dataSet: { hitSlop: JSON.stringify(props.hitSlop) } } : props;
}

/** Adds the system text size and the props that react-native-web ignores. Call it before rendering. */
export function installPhoneRendering(settingsStore: StoreApi<PreviewSettings>): void {
  const applyFontScale = () => {
    Dimensions.get('window').fontScale = settingsStore.getState().fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  settingsStore.subscribe(({ fontScale }, previous) => {
    if (fontScale !== previous.fontScale) visualViewport?.dispatchEvent(new Event('resize'));
  });
  interceptProps(Text, usePhoneText);
  interceptProps(TextInput, useScaledText);
  interceptProps(View, exposeHitSlop);
}
