import { startPhone } from './phone/startPhone';
import { startWorkbench } from './workbench/startWorkbench';

const MIN_WORKBENCH_WIDTH_PX = 820;

// The workbench loads this same page in a phone-sized iframe, which then runs the app.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH_PX) startWorkbench();
else void startPhone();
