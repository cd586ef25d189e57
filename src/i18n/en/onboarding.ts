export const onboarding = {
  pitch: 'Your camera sends each shot. Pinfeather names the bird and scores the frame.',
  later: 'Later',
  continue: 'Continue',
  continueMeanwhile: 'Continue while it downloads',
} as const;
