exports.WebView = 'WebView';
