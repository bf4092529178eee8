/* Every page loads this through the layout template. */
@import 'generated:tokens.css';
@import '../../styles/fonts.css';
@import '../../styles/elements.css';
@import '../../styles/components.css';
