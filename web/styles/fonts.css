@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/500Medium/AtkinsonHyperlegibleNext_500Medium.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf');
}

@font-face {
  font-family: 'Atkinson Hyperlegible Next';
  font-weight: 800;
  font-display: swap;
  src: url('@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold/AtkinsonHyperlegibleNext_800ExtraBold.ttf');
}
