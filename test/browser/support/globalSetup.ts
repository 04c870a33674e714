export { serveBrowserPreview as default } from '../../../dev/launcher/browserPreview';
