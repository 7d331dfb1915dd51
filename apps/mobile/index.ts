import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { App } from '@/core/App';
import { offlineCopy } from '@/services/device/offlineCopy';
import { registerWidgetTask } from '@/services/outside/widgetTask';

// Fetched while the notebook opens, so that the first screen has its icons.
void Ionicons.loadFont();

registerRootComponent(App);
offlineCopy.keep();
registerWidgetTask();
