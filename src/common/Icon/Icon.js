import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

/** Draws a Lucide icon in the design system's size and stroke. It is decorative: label its parent. */
export function Icon({icon: Glyph, size = sizes.icon, color = colors.text}) {
  return (
    <Glyph
      aria-hidden
      color={color}
      size={size}
      strokeWidth={sizes.iconStroke}
      style={{minWidth: size}}
    />
  );
}
