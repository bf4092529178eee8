import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import * as jsxRuntime from 'expo-widgets/bundle/jsx-runtime-stub';
import { runInNewContext } from 'node:vm';

import { createLockScreenContent } from '../../../test/device/lockScreenContent';
import { renderDayActivity } from './renderDayActivity';

/** Evaluates the layout's source text with only the globals that the widget extension has. */
function renderLayout(overrides = {}, environment = {}) {
  const viewNames = Object.fromEntries(Object.keys(views).map((name) => [name, name]));
  const render = runInNewContext(`(${renderDayActivity})`, {
    ...viewNames,
    ...modifiers,
    ...jsxRuntime,
  });
  const colors = new Proxy({}, { get: (_target, colorName) => colorName });
  return render({ ...createLockScreenContent(overrides), colors }, environment);
}

function listNodes(node) {
  return node?.type ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

function findProps(node, type) {
  return listNodes(node)
    .filter((child) => child.type === type)
    .map((child) => child.props);
}

function listTexts(node) {
  return findProps(node, 'Text').map((props) => props.children);
}

it.each(['banner', 'expandedBottom'])('shows the title, state and figures in %s', (region) => {
  expect(listTexts(renderLayout()[region]).join('|')).toBe(
    'Day 2 · Langtang Valley|Recording|7.4|km|DISTANCE|3 h 21|MOVING|621|m|CLIMB',
  );
});

it.each(['compactTrailing', 'bannerSmall'])('shows the distance in %s', (region) => {
  expect(listTexts(renderLayout()[region])).toEqual(['7.4 km']);
});

it.each(['compactLeading', 'minimal'])('shows the labelled mark in %s', (region) => {
  expect(renderLayout()[region].props.modifiers).toContainEqual(
    modifiers.accessibilityLabel('Daymark'),
  );
});

it('marks a paused day with a word and a symbol', () => {
  const layout = renderLayout({ isPaused: true });
  expect(listTexts(layout.banner)).toContain('Paused');
  expect(findProps(layout.compactTrailing, 'Image')).toMatchObject([{ systemName: 'pause.fill' }]);
});

it('does not claim to be recording once it is stale', () => {
  expect(listTexts(renderLayout({}, { isStale: true }).banner)).toContain('No GPS');
});

it('shows a progress bar only on a route', () => {
  const { banner } = renderLayout({ routeProgress: { fraction: 0.5, label: '9 km to go' } });
  expect(findProps(banner, 'ProgressView')).toMatchObject([{ value: 0.5 }]);
  expect(listTexts(banner)).toContain('9 km to go');
  expect(findProps(renderLayout().banner, 'ProgressView')).toEqual([]);
});
