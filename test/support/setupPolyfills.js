// Hermes has no Intl.PluralRules, so tests use the polyfill that index.js loads.
delete Intl.PluralRules;
require('intl-pluralrules');
