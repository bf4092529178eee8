import type { Units } from '@core/units';

const COOKIE_NAME = 'units';
const COOKIE_LIFETIME_S = 365 * 24 * 3600;

/** The viewer's earlier choice. A cookie, unlike localStorage, does not throw when it is blocked. */
function readChosenUnits(): Units | null {
  const cookies = document.cookie.split('; ');
  return (
    (['km', 'mi'] as const).find((units) => cookies.includes(`${COOKIE_NAME}=${units}`)) ?? null
  );
}

/**
 * Binds the km and mi radio buttons in `fieldset`. Returns a function that selects and returns the
 * viewer's choice or, if they have made none, `defaultUnits`.
 */
export function bindUnitsSwitch(
  fieldset: HTMLElement,
  onChange: () => void,
): (defaultUnits: Units) => Units {
  const inputs = Array.from(fieldset.querySelectorAll('input'));
  let chosenUnits = readChosenUnits();
  fieldset.addEventListener('change', () => {
    chosenUnits = inputs.some((input) => input.checked && input.value === 'mi') ? 'mi' : 'km';
    document.cookie = `${COOKIE_NAME}=${chosenUnits}; path=/; max-age=${COOKIE_LIFETIME_S}; samesite=lax`;
    onChange();
  });
  return (defaultUnits) => {
    const units = chosenUnits ?? defaultUnits;
    inputs.forEach((input) => (input.checked = input.value === units));
    return units;
  };
}
