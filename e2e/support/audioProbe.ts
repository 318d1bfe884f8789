export interface AudioProbe {
  /** Every connection that the page has made, oldest first. */
  connections: RTCPeerConnection[];
  /** What is coming out of the speaker from a call at this instant: a tone's name, `other` or null. */
  sample(): string | null;
  listen(ms: number): Promise<string | null>;
  liveMicrophones(): number;
  lineCounts(): Promise<{ lines: number; sent: number; received: number }>;
}

/** Runs in the page before the app does, so it can use nothing from outside itself. */
export function audioProbe(tones: Record<string, number>) {
  const AUDIBLE_LEVEL = 0.01;
  const players = new Map<HTMLMediaElement, { source: AudioNode; analyser: AnalyserNode }>();
  const microphones: MediaStreamTrack[] = [];
  const connections: RTCPeerConnection[] = [];
  let context: AudioContext | undefined;

  const srcObject = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'srcObject');
  Object.defineProperty(HTMLMediaElement.prototype, 'srcObject', {
    ...srcObject,
    set(this: HTMLMediaElement, stream: unknown) {
      srcObject?.set?.call(this, stream);
      players.get(this)?.source.disconnect();
      players.delete(this);
      if (!(stream instanceof MediaStream) || stream.getAudioTracks().length === 0) return;
      context ??= new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 1024, smoothingTimeConstant: 0 });
      const source = context.createMediaStreamSource(stream);
      source.connect(analyser);
      players.set(this, { source, analyser });
    },
  });

  // Absent on pages that are not secure, such as the blank one that a tab starts with.
  const devices = navigator.mediaDevices as MediaDevices | undefined;
  if (devices) {
    const getUserMedia = devices.getUserMedia.bind(devices);
    devices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      microphones.push(...stream.getAudioTracks());
      return stream;
    };
  }

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      connections.push(this);
    }
  };

  function soundIn(analyser: AnalyserNode) {
    const wave = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(wave);
    if (Math.hypot(...wave) / Math.sqrt(wave.length) < AUDIBLE_LEVEL) return null;
    const spectrum = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(spectrum);
    const binHertz = analyser.context.sampleRate / analyser.fftSize;
    const peak = spectrum.indexOf(Math.max(...spectrum)) * binHertz;
    return Object.entries(tones).find(([, hertz]) => Math.abs(hertz - peak) < binHertz)?.[0] ?? 'other';
  }

  function sample() {
    for (const [element, { analyser }] of players) {
      const sound = !element.paused && !element.muted && element.volume > 0 && soundIn(analyser);
      if (sound) return sound;
    }
    return null;
  }

  async function listen(ms: number) {
    const sounds: string[] = [];
    const end = performance.now() + ms;
    // The count keeps a stalled page from passing as a silent one.
    for (let samples = 0; performance.now() < end || samples < ms / 50; samples += 1) {
      const sound = sample();
      if (sound) sounds.push(sound);
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    if (sounds.length === 0) return null;
    const isMost = (name: string) => sounds.filter((sound) => sound === name).length > sounds.length * 0.7;
    return Object.keys(tones).find(isMost) ?? 'other';
  }

  async function lineCounts() {
    const open = connections.filter(({ connectionState }) => connectionState === 'connected');
    const counts = { lines: open.length, sent: 0, received: 0 };
    for (const connection of open) {
      (await connection.getStats()).forEach((stat) => {
        if (stat.type === 'outbound-rtp') counts.sent += stat.packetsSent;
        if (stat.type === 'inbound-rtp') counts.received += stat.packetsReceived;
      });
    }
    return counts;
  }

  const liveMicrophones = () => microphones.filter(({ readyState }) => readyState === 'live').length;
  window.audioProbe = { connections, sample, listen, liveMicrophones, lineCounts };
}
