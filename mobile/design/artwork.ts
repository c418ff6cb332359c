/** The grounds of the three pitch cards drawn on Welcome. They stand for video, so both schemes share them. */
export const pitchGradients = {
  left: ['#E0873A', '#5A2A12'],
  middle: ['#2FD0BE', '#17627F', '#08142B'],
  right: ['#8657F0', '#2A1260'],
} as const;
