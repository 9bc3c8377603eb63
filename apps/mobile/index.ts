// A headless start mounts no route, so the task is defined before the router is loaded.
import './src/store/background-refresh';
import 'expo-router/entry';
import { loadEssentials } from './src/store/essentials';

// Storage answers while React starts, so that the first render can already draw the score.
void loadEssentials();
