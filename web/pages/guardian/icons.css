/* Icons are masks, so that they appear without JavaScript and take the text's colour. */
.emblem::before,
.facts li::before,
.confirmation::before,
.button.check::before,
.maps-link::before {
  content: '';
  flex: none;
  width: 1.15em;
  height: 1.15em;
  background: currentColor;
  -webkit-mask: var(--icon) center / contain no-repeat;
  mask: var(--icon) center / contain no-repeat;
}

.shield {
  --icon: url('./icons/shield.svg');
}

.check,
.confirmation {
  --icon: url('./icons/check.svg');
}

.fix {
  --icon: url('./icons/fix.svg');
}

.altitude {
  --icon: url('./icons/altitude.svg');
}

.battery {
  --icon: url('./icons/battery.svg');
}

.maps-link {
  --icon: url('./icons/open.svg');
}
