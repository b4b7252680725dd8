import { AppRegistry, Dimensions, InteractionManager } from 'react-native';
import App from '../App';
import { blockInputDuringDrag } from './blockInputDuringDrag';
import { loadSample, SAMPLE_LANGUAGES } from './sample/loadSample';
import { createBrowserServices } from './standIns/createBrowserServices';
import { suppressClickAfterMouseDrag } from './suppressClickAfterMouseDrag';
import { treatMouseAsTouch } from './treatMouseAsTouch';

const query = new URLSearchParams(window.location.search);
const sampleLanguage = SAMPLE_LANGUAGES.find(language => language === query.get('sample'));
const playerCount = Number(query.get('players') ?? 24);

const services = createBrowserServices(
  sampleLanguage
    ? {
        storagePrefix: `fairday:sample-${sampleLanguage}-${playerCount}`,
        languageTag: sampleLanguage,
        fillNewDatabase: connection => loadSample(connection, sampleLanguage, playerCount),
      }
    : { storagePrefix: 'fairday', languageTag: navigator.language },
);

// Without a deadline, react-native-web's lists render more rows only while the browser is idle,
// which it may never be during a drag. With one they use a timer, as on a phone.
InteractionManager.setDeadline(16);

// A browser has no system font scale. This selects the layouts for one; it does not enlarge text.
Dimensions.get('window').fontScale = Number(query.get('fontScale') ?? 1);

const PreviewApp = () => <App services={services} />;

const rootTag = document.getElementById('phone');
rootTag.lang = services.getSystemLanguageTag();
blockInputDuringDrag(rootTag);
suppressClickAfterMouseDrag(rootTag);
treatMouseAsTouch(rootTag);

// React Navigation would put each route's name in the tab.
Object.defineProperty(document, 'title', { get: () => 'Fairday', set: () => {} });
AppRegistry.registerComponent('Fairday', () => PreviewApp);
AppRegistry.runApplication('Fairday', { rootTag });
