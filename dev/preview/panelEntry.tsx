import {mountPage} from './mountPage';
import {PreviewPage} from './panel/PreviewPage';

// The frame takes over the parameters, so that a reload of this page does not apply them again.
const frameUrl = `/${location.search}`;
history.replaceState(null, '', location.pathname);
mountPage(<PreviewPage initialFrameUrl={frameUrl} />);
