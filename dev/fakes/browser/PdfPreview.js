import {useEffect, useEffectEvent, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

const IMAGE_WIDTH = 1000;
const WHOLE_PAGE = {x: 0, y: 0, width: 1, height: 1};

/** @param pdfReader A reader of its own, so that a preview leaves no document open in the app's. */
export function createFakePdfPreview({fileSystem, pdfReader}) {
  async function renderFirstPage(path, outputPath) {
    try {
      const {width, height} = await pdfReader.getPageSize(path, 1);
      return await pdfReader.renderPage({
        path,
        outputPath,
        page: 1,
        region: WHOLE_PAGE,
        width: IMAGE_WIDTH,
        height: Math.round((IMAGE_WIDTH * height) / width),
      });
    } finally {
      await pdfReader.closeDocuments();
    }
  }

  return function PdfPreview({path, style, onError}) {
    const [source, setSource] = useState(null);
    const reportError = useEffectEvent(error => onError?.(error));

    useEffect(() => {
      let isCurrent = true;
      const outputPath = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}.jpg`;
      const rendering = renderFirstPage(path, outputPath).then(
        image => isCurrent && setSource(image),
        error => isCurrent && reportError(error),
      );
      return () => {
        isCurrent = false;
        setSource(null);
        rendering.then(() => fileSystem.remove(outputPath));
      };
    }, [path]);

    return (
      <View style={style} testID="pdf-preview">
        {source && (
          <Image
            source={source}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    );
  };
}
