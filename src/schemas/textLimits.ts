export * from '../../server/src/text/textLimits';
