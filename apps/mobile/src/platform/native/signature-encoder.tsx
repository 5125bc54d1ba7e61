import { SECOND_MS } from '@fleet/domain/time';
import { withTimeout } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { create } from 'zustand';
import { SIGNATURE_STROKE_WIDTH, type SignatureDrawing, type SignatureEncoder } from '../files';
import { createFileDirectory, toLocalFile } from './files';

/** The canvas never answers while the app is in the background or has no React tree. */
export const RENDER_TIMEOUT_MS = 5 * SECOND_MS;

interface RenderRequest {
  id: string;
  drawing: SignatureDrawing;
  onRendered: (base64: string | undefined) => void;
}

const useRenderRequests = create<RenderRequest[]>(() => []);

async function renderDrawing(drawing: SignatureDrawing): Promise<string | undefined> {
  const id = randomUUID();
  const rendering = new Promise<string | undefined>((onRendered) => {
    useRenderRequests.setState((requests) => [...requests, { id, drawing, onRendered }], true);
  });
  try {
    return await withTimeout(() => rendering, RENDER_TIMEOUT_MS);
  } finally {
    useRenderRequests.setState((requests) => requests.filter((request) => request.id !== id), true);
  }
}

export const signatureEncoder: SignatureEncoder = {
  async encode(drawing) {
    const base64 = await renderDrawing(drawing);
    if (!base64) throw new Error(`toDataURL returned no image: width=${drawing.width} height=${drawing.height}`);

    const file = createFileDirectory().createFile('signature.png', 'image/png');
    await file.write(base64, { encoding: 'base64' });
    return toLocalFile(file);
  },
};

/** react-native-svg rasterises only a mounted view, so the entry point mounts this one, invisibly. */
export function SignatureCanvas(): ReactElement[] {
  return useRenderRequests().map((request) => <HiddenDrawing key={request.id} {...request} />);
}

function HiddenDrawing({ drawing: { pathData, width, height }, onRendered }: RenderRequest): ReactElement {
  const svgRef = useRef<Svg>(null);
  // Without a size, iOS uses that of the view's last draw, which is zero right after layout. Android would take the
  // size as pixels and crop the drawing.
  const imageSize = Platform.OS === 'ios' ? { width, height } : undefined;

  return (
    <View style={styles.canvas} onLayout={() => svgRef.current?.toDataURL(onRendered, imageSize)}>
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
