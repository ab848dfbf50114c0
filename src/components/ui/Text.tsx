import { createContext, type ReactElement, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type FontWeightName,
  maxFontScales,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
  /** The language that screen readers pronounce the text in, when it is not the interface's. */
  language?: string;
}

const IsNestedTextContext = createContext(false);

/** Themed text. Nested in another `Text`, it inherits whatever its own props do not set. */
export function Text({
  variant,
  color,
  weight,
  align,
  language,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNestedTextContext);
  const isTitle = variant === 'display' || variant === 'title' || variant === 'subtitle';
  const maxFontScale = isTitle ? maxFontScales.title : maxFontScales.text;

  return (
    <IsNestedTextContext value>
      <NativeText
        accessibilityLanguage={language}
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
        style={[
          !isNested && [typography.body, { color: colors.text }],
          variant && typography[variant],
          color && { color: colors[color] },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          style,
        ]}
        {...textProps}
      />
    </IsNestedTextContext>
  );
}
