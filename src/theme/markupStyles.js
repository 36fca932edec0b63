/** Each tool's choices. A width is a fraction of the page width, from fine to broad. */
export const markupStyles = Object.freeze({
  pen: {
    colors: {
      red: '#D41F2C',
      blue: '#1D5FD1',
      green: '#1C7443',
      purple: '#7A3FC4',
      black: '#14212E',
    },
    widths: {fine: 0.0018, medium: 0.003, broad: 0.006},
  },
  highlighter: {
    colors: {
      yellow: '#FFE14D',
      green: '#8FE388',
      blue: '#8CCBFF',
      pink: '#FF9CC8',
      orange: '#FFB35C',
    },
    widths: {fine: 0.014, medium: 0.025, broad: 0.045},
  },
});
