module.exports = { __esModule: true, default: 'Pdf' };
