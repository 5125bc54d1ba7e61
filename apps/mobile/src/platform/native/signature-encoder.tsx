import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { create } from 'zustand';
import { SIGNATURE_STROKE_WIDTH, type SignatureDrawing, type SignatureEncoder } from '../files';
import { createFileDirectory, toLocalFile } from './files';

interface RenderRequest {
  drawing: SignatureDrawing;
  onRendered: (base64: string | undefined) => void;
}

const useRenderQueue = create<RenderRequest[]>(() => []);

export const signatureEncoder: SignatureEncoder = {
  async encode(drawing) {
    const base64 = await new Promise<string | undefined>((onRendered) => {
      useRenderQueue.setState((queue) => [...queue, { drawing, onRendered }], true);
    });
    useRenderQueue.setState((queue) => queue.slice(1), true);
    if (!base64) throw new Error(`toDataURL returned no image: width=${drawing.width} height=${drawing.height}`);

    const file = createFileDirectory().createFile('signature.png', 'image/png');
    await file.write(base64, { encoding: 'base64' });
    return toLocalFile(file);
  },
};

/** react-native-svg rasterises only a mounted view, so the entry point mounts this one, invisibly. */
export function SignatureCanvas(): ReactElement | null {
  const request = useRenderQueue((queue) => queue[0]);
  const svgRef = useRef<Svg>(null);
  if (!request) return null;

  const { pathData, width, height } = request.drawing;
  return (
    <View key={pathData} style={styles.canvas} onLayout={() => svgRef.current?.toDataURL(request.onRendered)}>
      <Svg ref={svgRef} width={width} height={height}>
        <Rect width={width} height={height} fill="white" />
        <Path
          d={pathData}
          fill="none"
          stroke="black"
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
