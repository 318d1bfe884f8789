/** The parts of WebRTC that a line uses. Browsers and react-native-webrtc both have them. */
export interface MicrophoneTrack {
  enabled: boolean;
}

export interface Microphone {
  track: MicrophoneTrack;
  /** Gives the device back, which turns the system's microphone indicator off. */
  release(): void;
}

interface AudioStat {
  type: string;
  audioLevel?: number;
  packetsReceived?: number;
  responsesReceived?: number;
}

export interface PeerConnection {
  readonly connectionState: string;
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(offer: { type: 'offer'; sdp: string }): Promise<void>;
  setRemoteDescription(answer: { type: 'answer'; sdp: string }): Promise<void>;
  getStats(): Promise<{ forEach(visit: (stat: AudioStat) => void): void }>;
}

/** A connection with one two-way audio transceiver and, at first, no microphone and no playback. */
export interface Peer {
  connection: PeerConnection;
  send(microphone: Microphone): Promise<void>;
  setPlaying(playing: boolean): void;
  close(): void;
}

export interface WebRtc {
  createPeer(onStateChange: () => void): Peer;
  /** `onLost` is called if the device is unplugged or taken away. */
  openMicrophone(onLost: () => void): Promise<Microphone>;
}
