import { ForecastStandIn } from '../stand-in';
import { FakeScheduler } from './scheduler';
import { FakeStorage } from './storage';

/** What outlives the app's process: storage, scheduled notifications, permissions and the network. */
export class FakePhone {
  network = new ForecastStandIn();
  /** `answer` is what the user says to a prompt. A position of null never gets a fix. */
  location = { isOn: true, status: 'undetermined', answer: 'granted', prompts: 0, position: null };
  registeredTasks = new Set();
  definedTasks = new Map();
  appStateListeners = new Set();
  settingsOpened = 0;

  constructor(os) {
    this.storage = new FakeStorage(os);
    this.scheduler = new FakeScheduler(os);
    globalThis.phone = this;
  }

  /** Like Expo's on Android, it does not settle when it is aborted. */
  fetch = async (url) => {
    const answer = await this.network.answer(url);
    if (!answer) throw new TypeError('Network request failed');
    const { status, body } = answer;
    return { status, ok: status === 200, headers: new Map(), text: async () => body };
  };

  killApp() {
    this.definedTasks.clear();
    this.appStateListeners.clear();
    this.storage.forgetProcess();
    this.scheduler.forgetProcess();
  }

  foreground() {
    this.appStateListeners.forEach((listener) => listener('active'));
  }

  /** Runs what the app has registered, as the system does now and then. */
  runTasks() {
    return Promise.all([...this.registeredTasks].map((name) => this.definedTasks.get(name)()));
  }
}
