import axios from "axios";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand";

import type { BackendConnection, Network } from "../../backend/backend-connection";
import { deviceTemporaryFiles } from "./temporary-files";

declare global {
  interface FormData {
    /** React Native uploads a file by its URI, and cannot make a Blob from bytes. */
    append(fieldName: string, file: { uri: string; name: string; type: string }): void;
  }
}

function createDeviceNetwork(): Network {
  const store = createStore<NetworkState>(() => ({}));
  void getNetworkStateAsync().then((state) => store.setState(state));
  addNetworkStateListener((state) => store.setState(state));
  return {
    isOnline: () => store.getState().isConnected !== false,
    addChangeListener: store.subscribe,
  };
}

async function appendPng(
  form: FormData,
  fieldName: string,
  bytes: Uint8Array,
): Promise<() => void> {
  const name = `${fieldName}.png`;
  const file = deviceTemporaryFiles.createFile(name);
  try {
    await file.writeBytes(bytes);
  } catch (error) {
    file.deleteFile();
    throw error;
  }
  form.append(fieldName, { uri: file.uri, name, type: "image/png" });
  return file.deleteFile;
}

export function createDeviceBackendConnection(apiUrl: string): BackendConnection {
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    network: createDeviceNetwork(),
    appendPng,
  };
}
