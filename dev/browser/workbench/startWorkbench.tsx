import './workbench.css';

import { createRoot } from 'react-dom/client';

import { Workbench } from './Workbench';

/** Shows the phone in a frame, beside the simulator's controls. */
export function startWorkbench(): void {
  document.getElementById('root')?.remove();
  createRoot(document.body.appendChild(document.createElement('div'))).render(<Workbench />);
}
