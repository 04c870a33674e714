import { createApp } from '@gwiji/app/createApp';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';

registerRootComponent(createApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()));
