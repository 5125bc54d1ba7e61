import type { LocationProblem } from '../../tracking/location-problem';

interface LocationProblemText {
  title: string;
  remedy: string;
}

const PERMISSION_TEXT: LocationProblemText = {
  title: 'Location access is off',
  remedy: 'In Settings, open Location and allow it while using this app.',
};

export const LOCATION_PROBLEM_TEXTS: Record<LocationProblem, LocationProblemText> = {
  permission_required: PERMISSION_TEXT,
  permission_blocked: PERMISSION_TEXT,
  approximate: {
    title: 'Precise location is off',
    remedy: 'In Settings, open Location and turn on Precise location for this app.',
  },
  services_off: {
    title: "Your phone's location is off",
    remedy: "Turn on Location in your phone's settings, then come back.",
  },
};
