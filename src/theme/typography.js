export const fontFamilies = Object.freeze({
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
});

export const textVariants = Object.freeze({
  display: {fontFamily: fontFamilies.semibold, fontSize: 28, lineHeight: 38},
  title: {fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28},
  heading: {fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21},
  caption: {fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18},
  footnote: {fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16},
});
