export function getStepState(step, journey) {
  if (step.isComplete) return 'complete';
  return step.name === journey.currentStep ? 'current' : 'upcoming';
}

/** Before it is complete, "Enrollment confirmed" would read as if nothing were left to do. */
export const getStepTitleKey = ({ name, isComplete }) =>
  name === 'enrollment' && !isComplete ? 'screens.enrollment.title' : `journeySteps.${name}`;
