export default 'SvgAsset';
